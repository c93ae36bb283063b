import { z } from 'zod';
import { paragraph } from './text.js';

export const MESSAGE_LENGTH = 4096;

export const replySchema = z.object({
	text: paragraph(MESSAGE_LENGTH, 'Escribe un mensaje.').min(1, 'Escribe un mensaje.'),
	clientId: z.uuid().optional(),
});
