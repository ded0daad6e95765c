import { z } from 'zod';

const queryScopeSchema = z.enum(['COLLECTION', 'COLLECTION_GROUP']);
const modeSchema = z.object({ order: z.string().optional(), arrayConfig: z.string().optional() });

/** Firestore appends `__name__` to every index, so it is left out of comparisons. */
const fieldsSchema = z
  .array(z.object({ fieldPath: z.string(), ...modeSchema.shape }))
  .transform((fields) => fields.filter((field) => field.fieldPath !== '__name__'));

const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: queryScopeSchema,
  fields: fieldsSchema,
});
export type Index = z.infer<typeof indexSchema>;

/** firestore.indexes.json */
export const indexConfigSchema = z.object({
  indexes: z.array(indexSchema),
  fieldOverrides: z.array(
    z.object({
      collectionGroup: z.string(),
      fieldPath: z.string(),
      indexes: z.array(modeSchema.extend({ queryScope: queryScopeSchema })),
    })
  ),
});
export type IndexConfig = z.infer<typeof indexConfigSchema>;

/** `name` ends with `collectionGroups/<collectionGroup>/indexes/_`. */
const reportedIndexSchema = z
  .object({ name: z.string(), queryScope: queryScopeSchema, fields: fieldsSchema })
  .transform(({ name, ...index }) => ({
    collectionGroup: name.split('/').at(-3) ?? name,
    ...index,
  }));

/** Parses the emulator's `indexUsage` report into the indexes that queries have used. */
export const indexUsageSchema = z
  .object({ reports: z.array(z.object({ index: reportedIndexSchema })).default([]) })
  .transform(({ reports }): Index[] => reports.map((report) => report.index));
