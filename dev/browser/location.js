export { default } from '@guidao/mobile/adapters/location';
