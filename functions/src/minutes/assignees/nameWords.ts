import { deburr } from 'es-toolkit';

const ENGLISH_HONORIFICS = new Set('mr mrs ms mx miss dr doctor prof professor'.split(' '));

/** Job titles and forms of address that follow a Korean name. */
export const KOREAN_TITLES = (
  '회장 부회장 사장 부사장 대표 전무 상무 이사 본부장 센터장 실장 부장 차장 과장 팀장 파트장 대리 ' +
  '주임 사원 인턴 수석 책임 선임 연구원 매니저 리더 리드 프로 디자이너 개발자 기획자 작가 기자 ' +
  '총무 간사 조장 반장 교수 박사 선생 쌤 조교 학생 선배 후배 형 누나 언니 오빠 pm pd'
).split(' ');

/** Returns the lower-case words of `name`, without accents, punctuation or English honorifics. */
export function getNameWords(name: string): string[] {
  return deburr(name)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]s\b|['’-]/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => word !== '' && !ENGLISH_HONORIFICS.has(word));
}
