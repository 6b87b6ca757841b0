import { FIGURES, flagCode, type Topic } from '@crm/core/reports';
import { router } from 'expo-router';
import { z } from 'zod';

/** An address that names no topic lists every record. */
export const topicInAddress: z.ZodType<Topic> = z
  .union([
    z.object({ figure: z.enum(FIGURES) }),
    z.object({ flag: flagCode }),
    z.object({ category: z.string() }),
    z.object({ since: z.string() }),
    z.object({ all: z.literal(true) }),
  ])
  .catch({ all: true });

export const openRecords = (id: string, topic: Topic): void =>
  router.push({ pathname: '/shifts/[id]/records', params: 'all' in topic ? { id } : { id, ...topic } });
