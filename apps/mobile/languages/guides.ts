// HANDOVER
import { defineTexts } from './defineTexts';

export const guides = defineTexts({}, {});
