// A motor symbol.
import { defineEquipment } from '../equipmentDefinition';

export const motorDefinition = defineEquipment('motor', 'electric-bolt');
