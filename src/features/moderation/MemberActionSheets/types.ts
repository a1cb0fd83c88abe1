export type MemberSheetName =
  'menu' | 'report' | 'resetName' | 'resetAvatar' | 'suspend';
