import { EVENT } from '@/constants/templates/event';
import { EXAM_PREP } from '@/constants/templates/examPrep';
import { HOME_RENOVATION } from '@/constants/templates/homeRenovation';
import { MOVING } from '@/constants/templates/moving';
import { WEBSITE } from '@/constants/templates/website';

export const TEMPLATES = [HOME_RENOVATION, WEBSITE, EVENT, MOVING, EXAM_PREP];
