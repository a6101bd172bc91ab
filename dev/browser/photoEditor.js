export { default } from '@guidao/mobile/adapters/photoEditor';
