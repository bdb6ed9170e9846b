import { formatInstant } from './formats';

export const profiles = {
  title: '프로필',
  create: '새 프로필',
  defaultName: '내 가점',
  emptyTitle: '아직 프로필이 없어요',
  emptyBody: '생년월일만 입력하면 바로 점수가 나와요. 배우자나 다른 상황의 점수도 따로 저장할 수 있어요.',
  unknownTitle: '프로필을 찾을 수 없어요',
  unknownBody: '삭제했거나, 이 기기에서 읽을 수 없는 프로필이에요.',
  rename: '이름 바꾸기',
  duplicate: '복제',
  save: '저장',
  nameLabel: '프로필 이름',
  nameHint: '같은 이름이 있으면 뒤에 (2)처럼 번호가 붙어요.',
  nameEmpty: '이름을 입력해 주세요.',
  deleteTitle: '프로필을 삭제할까요?',
  describeDeletion: (name: string): string => `‘${name}’에 입력한 내용이 모두 사라지고, 되돌릴 수 없어요.`,
  describeActions: (name: string): string => `${name} 관리`,
  describeLastEdit: (instant: Date): string => `${formatInstant(instant)} 수정`,
  describeNameLimit: (maxLength: number): string => `이름은 ${maxLength}자까지 쓸 수 있어요.`,
  describeLimit: (maxCount: number): string =>
    `프로필은 ${maxCount}개까지 저장할 수 있어요. 쓰지 않는 프로필을 먼저 삭제해 주세요.`,
  describeUnreadable: (count: number): string =>
    `프로필 ${count}개를 읽지 못했어요. 손상되었거나 더 새로운 버전에서 저장한 프로필이에요. 지우지 않고 그대로 두었어요.`,
};
