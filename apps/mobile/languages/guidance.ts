// HANDOVER
import { defineTexts } from './defineTexts';

export const guidance = defineTexts({}, {});
