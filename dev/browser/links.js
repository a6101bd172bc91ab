export { default } from '@guidao/mobile/adapters/links';
