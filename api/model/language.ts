import { z } from 'zod';

export const interfaceLanguageSchema = z.enum(['ko', 'en']);
export type InterfaceLanguage = z.infer<typeof interfaceLanguageSchema>;

/** A language that minutes and translations can be written in. */
export const contentLanguageSchema = z.enum(['ko', 'en', 'ja', 'zh']);
export type ContentLanguage = z.infer<typeof contentLanguageSchema>;

export const spokenLanguageSchema = z.enum([...contentLanguageSchema.options, 'auto']);
export type SpokenLanguage = z.infer<typeof spokenLanguageSchema>;
