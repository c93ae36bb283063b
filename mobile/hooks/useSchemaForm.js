import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form checked by the same schema as the server's route. */
export const useSchemaForm = (schema, defaultValues, options) =>
	useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onChange', ...options });
