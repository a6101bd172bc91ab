export { default } from '@guidao/mobile/adapters/fileStore';
