import type { Translation } from '../../translation';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
  "games": {
    "title": "게임",
    "more": "더 많은 게임",
    "names": {
      "distance-map": "우주 거리 지도",
      "flyby-snap": "빠르기 짝 찾기",
      "space-memory": "우주 기억 놀이",
      "size-stack": "크기 탑 쌓기",
      "speed-race": "빠르기 경주",
      "moon-hops": "달 뜀뛰기",
      "shadow-match": "그림자 맞추기",
      "star-patterns": "별 규칙 찾기"
    },
    "askGrownUp": "어른에게 물어봐요",
    "othersOpen": "지금 할 수 있는 게임도 많아요!",
    "pickGame": "게임 고르기",
    "playAgain": "또 하기",
    "won": "해냈어요!",
    "rounds": "별 {{all}}개 중 {{done}}개",
    "right": "맞았어요!",
    "cheers": {
      "goodTry": "좋은 도전이에요!",
      "keepGoing": "할 수 있어요!"
    },
    "tasks": {
      "biggest": "누가 가장 클까요?",
      "smallest": "누가 가장 작을까요?",
      "sameSize": "크기가 같은 손님은 누구일까요?",
      "stack": "큰 손님부터 눌러 탑을 쌓아요!",
      "nearest": "누가 지구와 가장 가까울까요?",
      "farthest": "누가 지구에서 가장 멀까요?",
      "ring": "달 고리 안일까요, 밖일까요?",
      "map": "가까운 손님부터 눌러 지도에 놓아요!",
      "fastest": "누가 가장 빠를까요?",
      "slowest": "누가 가장 느릴까요?",
      "faster": "이 손님보다 빠른 손님은 누구일까요?",
      "slower": "이 손님보다 느린 손님은 누구일까요?",
      "podium": "빠른 손님부터 눌러 줄을 세워요!",
      "snap": "빠르기가 같은 카드를 눌러요!",
      "race": "경주에서 누가 이길까요?",
      "memory": "두 장을 뒤집어 짝을 찾아요!",
      "shadows": "손님을 누르고 그림자를 눌러요.",
      "hops": "손님이 있는 곳까지 딱 맞게 뛰어요!",
      "pattern": "다음은 무엇일까요?"
    },
    "hints": {
      "bigger": "큰 손님은 노란 계단이 더 많아요.",
      "smaller": "작은 손님은 노란 계단이 더 적어요.",
      "sameSize": "같은 동물을 찾아봐요.",
      "nearer": "가까우면 수가 작고 막대가 짧아요.",
      "farther": "멀면 수가 크고 막대가 길어요.",
      "ring": "달보다 가까운 손님만 안에 있어요.",
      "faster": "빠르면 수가 크고 막대가 길어요.",
      "slower": "느리면 수가 작고 막대가 짧아요.",
      "snap": "똑같은 수를 찾아봐요.",
      "memory": "이 두 장의 자리를 기억해요.",
      "shadows": "귀와 모양을 잘 봐요.",
      "hops": "너무 멀리 가요. 더 작게 뛰어 봐요.",
      "grows": "별이 몇 개씩 늘어나는지 세어 봐요.",
      "shrinks": "별이 몇 개씩 줄어드는지 세어 봐요.",
      "repeats": "동물 이름을 차례로 말해 봐요."
    },
    "cards": {
      "size": "크기 {{steps}}단계 중 {{step}}단계",
      "faceDown": "카드 {{number}}",
      "shadow": "그림자: {{animal}}",
      "stars_other": "별 {{count, number}}개",
      "hop": "{{moons}} 뛰기",
      "inside": "안",
      "outside": "밖"
    },
    "carsLegend": "자동차보다 몇 배 빠른지",
    "toGo": "{{moons}} 남았어요"
  },
  "missions": {
    "title": "탐험 임무",
    "count": "{{all}}개 중 {{done}}개 성공",
    "states": {
      "done": "성공",
      "available": "할 수 있어요",
      "tomorrow": "내일",
      "locked": "잠김"
    },
    "tomorrow": "새 임무는 내일",
    "locked": "하나씩 차례대로!",
    "lockedNote": "앞의 임무를 끝내면 열려요.",
    "complete": "임무 성공!",
    "toJournal": "일기 보기",
    "toMissions": "임무 보기",
    "names": {
      "size-1": "가장 큰 손님",
      "size-2": "가장 작은 손님",
      "size-3": "같은 크기",
      "size-4": "큰 순서대로",
      "distance-1": "가장 가까운 손님",
      "distance-2": "가장 먼 손님",
      "distance-3": "달 고리",
      "distance-4": "가까운 순서대로",
      "speed-1": "가장 빠른 손님",
      "speed-2": "가장 느린 손님",
      "speed-3": "빠를까, 느릴까",
      "speed-4": "빠른 순서대로"
    },
    "themes": {
      "size": "크기",
      "distance": "거리",
      "speed": "빠르기"
    },
    "facts": {
      "size-1": "고래 손님이 가장 커요. 산만큼 커요!",
      "size-2": "생쥐 손님이 가장 작아요. 자동차만 한 손님도 있어요.",
      "size-3": "같은 동물 손님은 크기도 비슷해요.",
      "size-4": "우주 바위는 크기가 다 달라요. 작은 바위가 훨씬 많아요.",
      "distance-1": "달 칸 수가 적을수록 지구와 가까워요.",
      "distance-2": "달 100칸보다 먼 손님도 있어요. 해는 더 멀어요!",
      "distance-3": "달보다 가까이 오는 손님은 드물어요. 그 손님들도 안전하게 지나가요.",
      "distance-4": "우주는 넓어요! 지구와 달 사이에 지구가 30개쯤 들어가요.",
      "speed-1": "손님들은 대부분 자동차보다 수백 배 빨라요.",
      "speed-2": "느린 손님도 비행기보다 빨라요.",
      "speed-3": "크다고 빠른 건 아니에요. 생쥐 손님이 고래 손님보다 빠를 수도 있어요!",
      "speed-4": "지구도 빨라요! 자동차의 1000배쯤 빠르기로 해 둘레를 돌아요."
    }
  }
};
