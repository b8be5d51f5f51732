// HANDOVER
import { defineTexts } from './defineTexts';

export const library = defineTexts({}, {});
