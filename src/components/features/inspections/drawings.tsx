import type { ReactElement } from 'react'
import { Ellipse, G, Path } from 'react-native-svg'

export const DRAWING = { width: 132, height: 76 }

const WAX = {
  wall: '#E9BE62',
  cell: '#4A2C0F',
  capping: '#C48A3F',
  pale: '#F3D699',
  edge: '#7C4E1A',
}
const PEARL = '#FFFDF5'

type Centre = [x: number, y: number]

/** The centres of a comb's cells, in rows from the top. */
function cellsOf(radius: number, height = DRAWING.height): Centre[] {
  const [across, down] = [radius * Math.sqrt(3), radius * 1.5]
  const reach = Math.ceil(DRAWING.width / across / 2)
  return Array.from({ length: Math.round(height / down) + 1 }).flatMap((_, row) =>
    Array.from({ length: 2 * reach + 1 }, (__, column): Centre => [
      DRAWING.width / 2 + (column - reach + (row % 2 ? 0 : 0.5)) * across,
      row * down,
    ]),
  )
}

function comb(cells: Centre[], radius: number, fill: string): ReactElement {
  const [wide, half] = [(radius * Math.sqrt(3)) / 2, radius / 2]
  const hexagon = `l${wide} ${half}v${radius}l${-wide} ${half}l${-wide} ${-half}v${-radius}z`
  const outline = cells.map(([x, y]) => `M${x} ${y - radius}${hexagon}`).join('')
  return <Path d={outline} fill={fill} stroke={WAX.wall} strokeWidth={radius / 6} />
}

function closeUp(content: (index: number) => ReactElement): ReactElement {
  const cells = cellsOf(25)
  return (
    <>
      {comb(cells, 25, WAX.cell)}
      {cells.map(([x, y], index) => (
        <G key={index} transform={`translate(${x} ${y})`}>
          {content(index)}
        </G>
      ))}
    </>
  )
}

function brood(cappedShare: number): ReactElement {
  const cells = cellsOf(6.5)
  // Scattered, and the same every time.
  const capped = cells.filter((_, index) => Math.abs(Math.sin(index + 1) * 1e4) % 1 < cappedShare)
  return (
    <>
      {comb(cells, 6.5, WAX.cell)}
      {comb(capped, 6.5, WAX.capping)}
    </>
  )
}

function underComb(cell: ReactElement): ReactElement {
  return (
    <>
      {comb(cellsOf(6.5, 20), 6.5, WAX.capping)}
      <G fill={WAX.pale} stroke={WAX.edge} strokeLinecap="round">
        {cell}
      </G>
    </>
  )
}

export const DRAWINGS = {
  eggs: () =>
    closeUp(index => (
      <Ellipse rx={2} ry={6.5} fill={PEARL} transform={`rotate(${((index * 37) % 70) - 35})`} />
    )),
  larvae: () =>
    closeUp(index => (
      <G fill="none" strokeWidth={10} transform={`rotate(${index * 110})`}>
        <Path d="M6 7A9 9 0 1 1 6 -7" stroke={PEARL} strokeLinecap="round" />
        <Path d="M6 7A9 9 0 1 1 6 -7" stroke={WAX.pale} strokeDasharray="0.8 4" />
      </G>
    )),
  solid: () => brood(0.96),
  spotty: () => brood(0.45),
  playCup: () =>
    underComb(
      <>
        <Path d="M57 20C50 27 53 38 59 42H73C79 38 82 27 75 20Q66 14 57 20z" />
        <Ellipse cx={66} cy={42} rx={7} ry={3.5} fill={WAX.cell} />
      </>,
    ),
  swarmCell: () =>
    underComb(
      <>
        <Path d="M56 19C48 28 55 38 56 46C56 58 57 71 66 71S76 58 76 46C77 38 84 28 76 19Q66 12 56 19z" />
        <Path
          d="M60 25h.1m8 -2h.1m5 6h.1m-8 3h.1m-6 4h.1m12 3h.1m-7 5h.1m6 6h.1m-8 4h.1m6 6h.1"
          stroke={WAX.capping}
          strokeWidth={3.5}
        />
      </>,
    ),
} satisfies Record<string, () => ReactElement>
