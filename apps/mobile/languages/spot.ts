// HANDOVER
import { defineTexts } from './defineTexts';

export const spot = defineTexts({}, {});
