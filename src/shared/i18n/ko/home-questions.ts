import { createDatedQuestion } from './dated-question';

const SALE_DATE_HINT =
  '등기부의 등기접수일과 건축물대장 처리일 중 빠른 날이에요. 분양권·입주권은 신고서의 매매대금 완납일(증여는 명의변경일)이에요.';

export const homeQuestions = {
  applicantGroup: '본인',
  marriageGroup: '혼인',
  ownershipGroup: '주택 소유',
  askMarried: createDatedQuestion('혼인신고를 한 배우자가 있나요?'),
  askMarriedBefore: createDatedQuestion('이혼이나 사별로 끝난 혼인이 있나요?'),
  remarriageHint: '같은 사람과 재혼했다면 위의 혼인신고일에 처음 신고한 날을 입력해 주세요.',
  whatCounts: '분양권, 입주권, 공유지분도 집으로 봐요. 오피스텔과 소형·저가주택 한 채는 집으로 보지 않아요.',
  askOwnsHome: createDatedQuestion('본인 명의의 집이 있나요?'),
  askEverOwned: createDatedQuestion('본인이 집을 가졌던 적이 있나요?'),
  askSpouseOwnsHome: createDatedQuestion('배우자 명의의 집이 있나요?'),
  askSpouseEverOwned: createDatedQuestion('배우자가 집을 가졌던 적이 있나요?'),
  askAscendantOwns: createDatedQuestion('같은 등본의 부모나 조부모에게 집이 있나요?'),
  askDescendantOwns: createDatedQuestion('같은 등본의 자녀, 손자녀나 그 배우자에게 집이 있나요?'),
  registerHint: '본인이나 배우자의 주민등록표등본에 있는 가족만 봐요. 형제자매의 집은 상관없어요.',
  addOwner: '집이 있는 분 더 추가',
  existingPersonHint: '이미 입력한 분이라면 여기서 골라 주세요.',
  notAnOwner: '집이 없는 분이에요',
  editOwner: '자세히 수정',
  dates: {
    birthDate: { label: '생년월일', hint: '주민등록표등본에 적힌 날짜예요.' },
    marriageRegDate: { label: '혼인신고일', hint: '결혼식 날이 아니라 혼인관계증명서에 적힌 날짜예요.' },
    firstMarriageRegDate: { label: '최초 혼인신고일', hint: '혼인관계증명서(상세)에 적힌 날짜예요.' },
    lastDisposalDate: { label: '본인의 마지막 처분일', hint: SALE_DATE_HINT },
    spouseLastDisposalDate: { label: '배우자의 마지막 처분일', hint: SALE_DATE_HINT },
  },
};
