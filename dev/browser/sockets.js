export { default } from '@guidao/mobile/adapters/sockets';
