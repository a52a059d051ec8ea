import type { AnimalType } from '@space-visitors/domain';
import { INK, PINK } from '../../svg';

type Fur = readonly [fur: string, trim: string];
type Nine<T> = readonly [T, T, T, T, T, T, T, T, T];

const PETAL = '#FFD9E3';
const CANDY = '#FF9DB8';

/** All are light enough for the night sky and for dark eyes, and none is near the hero's own. */
export const FURS: Record<AnimalType, Nine<Fur>> = {
  mouse: [
    ['#FFFAF2', PINK],
    ['#D9A877', PETAL],
    ['#8FC4F0', PETAL],
    ['#F7D57E', CANDY],
    ['#A97A5C', PINK],
    ['#FFC2D1', '#F2789A'],
    ['#9FDDC3', PETAL],
    ['#F5A46B', PETAL],
    ['#858CA6', PINK],
  ],
  rabbit: [
    ['#E0B183', PETAL],
    ['#C4B0F0', PETAL],
    ['#B07F5E', PINK],
    ['#FFC0D3', '#F2789A'],
    ['#A9B2C6', PETAL],
    ['#F9DC84', CANDY],
    ['#9CCDF7', PETAL],
    ['#F7A972', PETAL],
    ['#A6E3C6', CANDY],
  ],
  fox: [
    ['#DCE6F7', '#8FA3D6'],
    ['#E2543F', '#5B2F4B'],
    ['#F2CE8A', '#C9784E'],
    ['#9AA3BC', '#474569'],
    ['#F79BB0', '#A8456F'],
    ['#B0714A', '#55303C'],
    ['#7DB4EE', '#35509E'],
    ['#B99AEE', '#5D3FA6'],
    ['#6FCDBB', '#276C78'],
  ],
  tiger: [
    ['#F7F3EC', INK],
    ['#F57A45', INK],
    ['#A9CDF7', '#2B3C8F'],
    ['#F3DDB0', '#A85A2E'],
    ['#FFA9C0', '#8A2F55'],
    ['#B4B9CC', INK],
    ['#C7ABF5', '#4A2C94'],
    ['#CE8F5A', '#47243A'],
    ['#93DDBE', '#1D5F66'],
  ],
  bear: [
    ['#F4F1EE', '#D9C3CF'],
    ['#F0C060', '#FFEDC0'],
    ['#8D93AD', '#D5D8E8'],
    ['#F5A9BC', '#FFE3EA'],
    ['#E9CFA8', '#C79A6B'],
    ['#8DBDF0', '#DCEBFF'],
    ['#E8805A', '#FFD3B8'],
    ['#B79CE8', '#E9DDFF'],
    ['#8AD3B4', '#DDF7EA'],
  ],
  elephant: [
    ['#B9B7C6', PINK],
    ['#FFB5CA', '#FFE6EC'],
    ['#93DCC4', PETAL],
    ['#C5A9F0', PETAL],
    ['#F5EFE8', PINK],
    ['#CFA688', PETAL],
    ['#F9D980', CANDY],
    ['#8E92AE', PINK],
    ['#FBAE85', '#FFE6DC'],
  ],
  dino: [
    ['#6FB8F5', '#FFD66E'],
    ['#FFA65C', '#3FC7B6'],
    ['#B896F2', '#B9EA6B'],
    ['#F9D65F', '#FF7A6B'],
    ['#FF9DBB', '#8F7BEF'],
    ['#56D2D6', '#FF9DB8'],
    ['#F2766B', '#FFE08A'],
    ['#CBE26A', '#AE78F0'],
    ['#D8B78E', '#5FA8F0'],
  ],
  whale: [
    ['#AE8CF2', '#DDCEFF'],
    ['#4FCBC4', '#B5F2EA'],
    ['#FF9FBC', '#FFDCE7'],
    ['#E6ECF7', '#A9B9DE'],
    ['#939DB8', '#D3D9EA'],
    ['#FF9C75', '#FFD6C2'],
    ['#96D8FA', '#E0F5FF'],
    ['#F7D370', '#FFF1C7'],
    ['#8DD88F', '#D6F5D2'],
  ],
};
