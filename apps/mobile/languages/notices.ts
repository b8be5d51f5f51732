// HANDOVER
import { defineTexts } from './defineTexts';

export const notices = defineTexts({}, {});
