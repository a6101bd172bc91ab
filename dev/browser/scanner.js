export { default } from '@guidao/mobile/adapters/scanner';
