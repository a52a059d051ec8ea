import {
  actionEndsAt,
  cutoutPicture,
  hashText,
  IDLE_MOTIONS,
  type Actor,
  type Cutout,
  type SceneLayer,
  type Swap,
} from '@space-visitors/domain';
import { createContext, use, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Drawing } from '../Drawing';
import { Moving } from '../Moving';
import { actionKeyframes, BLINK_MS, HIDDEN, idleKeyframes, OPEN_EYES, SHOWN, SHUT_EYES } from './sceneKeyframes';

export interface Stage {
  picture: string;
  /** Points to one unit of the picture. */
  unit: number;
}

/** Everything waits on its first frame until all of it is drawn. */
export const IsWaiting = createContext(true);
/** The actors that are answering a tap. */
export const Answering = createContext<readonly Actor[]>([]);

interface LayerProps<Layer> {
  layer: Layer;
  stage: Stage;
}

/** So that two actors neither breathe nor blink in step. */
const phaseOf = ({ name }: Actor): number => (hashText(name) % 80) / 100;

/** Apart from the layers, so that starting does not work out their keyframes again. */
function Motion(props: ComponentProps<typeof Moving>): ReactElement {
  return <Moving {...props} steady paused={use(IsWaiting)} />;
}

function CutoutLayer({ layer, stage: { picture, unit } }: LayerProps<Cutout>): ReactElement {
  const [left, top, width, height] = layer.box.map((figure) => figure * unit);
  return <Drawing svg={cutoutPicture(picture, layer)} style={{ position: 'absolute', left, top, width, height }} />;
}

function SwapLayer({ layer, stage, actor }: LayerProps<Swap> & { actor: Actor }): ReactElement {
  const isAnswering = use(Answering).includes(actor);
  const isBlink = layer.kind === 'blink';
  const action = layer.kind === 'before' ? actor.opens : isAnswering && actor.tap;
  const timing = isBlink
    ? { ms: BLINK_MS, phase: phaseOf(actor) }
    : { ms: action ? actionEndsAt(action) : 0, once: true };
  const [usual, other] = isBlink ? [OPEN_EYES, SHUT_EYES] : action ? [HIDDEN, SHOWN] : [];
  return (
    <>
      <Motion keyframes={usual} {...timing} style={styles.layer}>
        <SceneLayers layers={layer.layers} stage={stage} actor={actor} />
      </Motion>
      <Motion keyframes={other} {...timing} style={styles.spare}>
        <SceneLayers layers={layer.instead} stage={stage} />
      </Motion>
    </>
  );
}

function ActorLayer({ layer, stage }: LayerProps<Actor>): ReactNode {
  const isAnswering = use(Answering).includes(layer);
  const { idle, opens, tap, pivot } = layer;
  const { unit } = stage;
  const motions = [
    idle && { keyframes: idleKeyframes(idle, unit), ms: IDLE_MOTIONS[idle].ms * (1 + phaseOf(layer) / 4) },
    tap && { keyframes: isAnswering ? actionKeyframes(tap, unit) : undefined, ms: actionEndsAt(tap), once: true },
    opens && { keyframes: actionKeyframes(opens, unit), ms: actionEndsAt(opens), once: true },
  ];
  const style = [styles.layer, { transformOrigin: [pivot[0] * unit, pivot[1] * unit, 0] }];
  // A view for each motion, one inside the other, so that they add up.
  return motions.reduce<ReactNode>(
    (inner, motion) =>
      motion ? (
        <Motion {...motion} style={style}>
          {inner}
        </Motion>
      ) : (
        inner
      ),
    <SceneLayers layers={layer.layers} stage={stage} actor={layer} />,
  );
}

interface SceneLayersProps {
  layers: readonly SceneLayer[];
  stage: Stage;
  /** Whose layers they are. */
  actor?: Actor;
}

export function SceneLayers({ layers, stage, actor }: SceneLayersProps): ReactNode {
  return layers.map((layer, i) => {
    if (layer.kind === 'cutout') return <CutoutLayer key={i} layer={layer} stage={stage} />;
    if (layer.kind === 'actor') return <ActorLayer key={i} layer={layer} stage={stage} />;
    return actor && <SwapLayer key={i} layer={layer} stage={stage} actor={actor} />;
  });
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  spare: { position: 'absolute', inset: 0, opacity: 0 },
});
