export { default } from '@guidao/mobile/adapters/network';
