export { default } from '@guidao/mobile/adapters/crashReports';
