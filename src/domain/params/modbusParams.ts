// Modbus TCP connection settings.
import { z } from 'zod';
import { createIntegerSchema } from '../fieldSchemas';

export const modbusParamsSchema = z.object({
  unitId: createIntegerSchema(0, 255, 'validation.unitId').default(1),
  maxRegisterCount: createIntegerSchema(4, 125, 'validation.maxRegisterCount').default(125),
  isGapMergingEnabled: z.boolean().default(true),
  /** The function for one register. Auto: 6, then 16 if the device lacks 6. */
  writeMode: z.enum(['Auto', 'Single', 'Multiple']).default('Auto'),
  requestDelayMs: createIntegerSchema(0, 10_000, 'validation.delay').default(0),
  connectDelayMs: createIntegerSchema(0, 10_000, 'validation.delay').default(0),
  responseTimeoutMs: createIntegerSchema(100, 60_000, 'validation.responseTimeout').default(5000),
});
