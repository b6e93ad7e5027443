// A valve symbol.
import { defineEquipment } from '../equipmentDefinition';

export const valveDefinition = defineEquipment('valve', 'plumbing');
