import { useRef, useState } from 'react';
import { dotsAlong, joinDot, type Point } from 'src/domain/lock/pattern';

interface Stroke {
  dots: number[];
  /** Null between strokes, and while dots are tapped one at a time. */
  finger: Point | null;
}

const blank: Stroke = { dots: [], finger: null };

/** Collects a pattern that is drawn with one finger or tapped dot by dot. */
export function usePatternStroke(
  cellSize: number,
  onSubmit: (entry: string) => void,
) {
  const [shown, setShown] = useState(blank);
  // Touch samples arrive faster than renders.
  const latest = useRef(blank);
  const touchDown = useRef<Point>({ x: 0, y: 0 });

  const inCells = ({ x, y }: Point) => ({ x: x / cellSize, y: y / cellSize });

  function update(stroke: Stroke) {
    latest.current = stroke;
    setShown(stroke);
  }

  function moveTo(touch: Point) {
    const { dots, finger } = latest.current;
    const next = inCells(touch);
    const crossed = dotsAlong(finger ?? next, next);
    update({ dots: crossed.reduce(joinDot, dots), finger: next });
  }

  function tap(dot: number) {
    update({ dots: joinDot(latest.current.dots, dot), finger: null });
  }

  function clear() {
    update(blank);
  }

  function submit() {
    const entry = latest.current.dots.join('');
    clear();
    if (entry) {
      onSubmit(entry);
    }
  }

  function begin(touch: Point) {
    touchDown.current = inCells(touch);
  }

  function start(touch: Point) {
    latest.current = { dots: [], finger: touchDown.current };
    moveTo(touch);
  }

  function end(touch: Point & { canceled: boolean }) {
    if (touch.canceled) {
      clear();
    } else {
      moveTo(touch);
      submit();
    }
  }

  return { ...shown, begin, start, moveTo, end, tap, clear, submit };
}
