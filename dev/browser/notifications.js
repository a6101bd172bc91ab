export { default } from '@guidao/mobile/adapters/notifications';
