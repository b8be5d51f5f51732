// HANDOVER
import { defineTexts } from './defineTexts';

export const browse = defineTexts({}, {});
