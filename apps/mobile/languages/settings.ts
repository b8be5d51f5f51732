// HANDOVER
import { defineTexts } from './defineTexts';

export const settings = defineTexts({}, {});
