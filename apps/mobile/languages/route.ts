// HANDOVER
import { defineTexts } from './defineTexts';

export const route = defineTexts({}, {});
