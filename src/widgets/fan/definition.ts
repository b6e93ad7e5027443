// A fan symbol.
import { defineEquipment } from '../equipmentDefinition';

export const fanDefinition = defineEquipment('fan', 'wind-power');
