// A pump symbol.
import { defineEquipment } from '../equipmentDefinition';

export const pumpDefinition = defineEquipment('pump', 'play-circle');
