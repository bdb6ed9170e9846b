export const about = {
  title: '앱 정보',
  tagline: '집 없이 보낸 한 해가 나이테 한 줄이 돼요.',
  accept: '확인했어요',
  disclaimerMarkdown: `
## 참고용 예상 점수예요
입력한 내용으로 계산한 결과이며, 법률 자문이 아니에요.

## 공식 앱이 아니에요
정부 기관이나 청약홈(한국부동산원)과 관계가 없어요.

## 신청 전에 청약홈에서 확인해 주세요
실제 자격과 점수는 각 입주자모집공고에 따라 정해져요. 점수를 실제보다 높게 입력하면 당첨이 취소될 수 있어요.

## 입력한 내용은 이 기기에만 남아요
로그인도, 광고도, 정보 수집도 없어요. 어떤 내용도 기기 밖으로 보내지 않아요.
`,
  storageNote: '따로 백업하지 않아서, 앱을 지우면 프로필도 함께 사라져요.',
  language: '언어',
  languageNames: { ko: '한국어', en: 'English' },
  formatVersion: (version: string): string => `버전 ${version}`,
};
