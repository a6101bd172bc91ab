export { default } from '@guidao/mobile/adapters/maps';
