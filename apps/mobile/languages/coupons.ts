// HANDOVER
import { defineTexts } from './defineTexts';

export const coupons = defineTexts({}, {});
