import {ACTIVITY_SECTIONS} from 'features/members/useMemberActivity';

export const PROFILE_SECTIONS = [...ACTIVITY_SECTIONS, 'saved'] as const;

export type ProfileSection = (typeof PROFILE_SECTIONS)[number];
