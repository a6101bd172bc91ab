import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** The error messages of `schema` are translation keys; see utils/fieldSchemas.js. */
export default function useZodForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
