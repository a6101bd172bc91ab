export { default } from '@guidao/mobile/adapters/sharing';
