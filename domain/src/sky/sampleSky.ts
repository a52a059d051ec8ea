import { visitorOfRow } from '../visitors/flybyRow';
import type { Visitor } from '../visitors/visitor';

type Row = [id: string, name: string, minM: number, maxM: number, at: string, km: number, kmh: number, pha: boolean];

// Real past flybys. Figures: NASA JPL's Near Earth Object Web Service.
const FLYBYS: Row[] = [
  ['54513049', '(2025 AC)', 4.2, 9.3, '2025-01-02T22:36:00Z', 140_221, 15_404, false],
  ['54509628', '(2024 YY4)', 13.7, 30.6, '2025-01-01T21:38:00Z', 1_676_104, 14_431, false],
  ['54523640', '(2025 EK4)', 40.8, 91.2, '2025-03-10T20:37:00Z', 2_577_134, 38_825, false],
  ['3989144', '(2020 BC6)', 179.7, 401.8, '2025-01-05T21:44:00Z', 3_683_382, 79_859, true],
  ['54518712', '(2025 CT1)', 21.8, 48.8, '2025-03-13T16:21:00Z', 7_416_940, 10_322, false],
  ['3485806', '(2010 AL60)', 92.6, 207, '2025-01-07T07:48:00Z', 9_414_482, 32_361, false],
  ['3840842', '(2019 GK3)', 3.3, 7.5, '2026-04-11T14:56:00Z', 12_895_114, 19_939, false],
  ['2154993', '154993 (2005 EA94)', 661.5, 1479.2, '2023-08-03T02:50:00Z', 14_456_106, 69_964, false],
  ['54544997', '(2025 RG2)', 32.4, 72.5, '2026-03-17T20:47:00Z', 17_300_878, 43_957, false],
  ['2452389', '452389 (2002 NW16)', 589.6, 1318.4, '2023-07-30T22:12:00Z', 25_774_951, 28_021, false],
  ['3671119', '(2014 JS54)', 152.2, 340.4, '2026-04-06T03:23:00Z', 65_809_377, 73_601, true],
  ['54017292', '(2020 KR6)', 260.9, 583.5, '2025-05-04T01:45:00Z', 72_351_620, 43_711, false],
];

/** The practice sky, nearest first. */
export const SAMPLE_VISITORS: readonly Visitor[] = FLYBYS.map((row) => visitorOfRow([...row, 'sample']));
