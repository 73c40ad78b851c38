import { groupBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { LayoutEdge } from '../../mesh/layout/GraphLayout';
import { getLinkQuality, isRouterLink, isWeakLink } from '../../mesh/links';
import { getEdgeStroke } from './getEdgeStroke';
import { DIMMED_OPACITY, type Highlight } from './Highlight';

interface EdgeSetProps {
  edges: LayoutEdge[];
  strokeWidth: number;
  opacity: number;
  /** Draws the edges grey and solid, whatever their quality. */
  isNeutral?: boolean;
}

/** Draws all edges of one quality as a single path, since each SVG element is a native view. */
function EdgeSet({ edges, strokeWidth, opacity, isNeutral = false }: EdgeSetProps): ReactElement[] {
  const theme = useTheme();
  const getQuality = ({ link }: LayoutEdge): number | null =>
    isNeutral ? null : getLinkQuality(link);
  return Object.entries(groupBy(edges, (edge) => String(getQuality(edge)))).map(([key, group]) => (
    <Path
      key={key}
      d={group.map(({ from, to }) => `M${from.x} ${from.y}L${to.x} ${to.y}`).join('')}
      fill="none"
      strokeOpacity={opacity}
      {...getEdgeStroke(theme, group[0] ? getQuality(group[0]) : null, strokeWidth)}
    />
  ));
}

interface GraphEdgesProps {
  edges: LayoutEdge[];
  nodeScale: number;
  highlight: Highlight | undefined;
}

export function GraphEdges({ edges, nodeScale, highlight }: GraphEdgesProps): ReactElement {
  const { colors, tones } = useTheme();
  const opacity = highlight ? DIMMED_OPACITY : 1;
  const emphasizedWidth = 1 + 1.6 * nodeScale;
  const parentEdges = edges.filter(({ link }) => !isRouterLink(link));
  const unemphasizedEdges = edges.filter(
    ({ link, isEmphasized }) => isRouterLink(link) && !isEmphasized,
  );
  const unemphasizedOpacity = clamp(1.6 / Math.sqrt(unemphasizedEdges.length), 0.12, 0.55);
  return (
    <G>
      <EdgeSet
        edges={unemphasizedEdges}
        strokeWidth={1.1}
        opacity={opacity * unemphasizedOpacity}
      />
      {edges
        .filter(({ isRedundantWeakPoint }) => isRedundantWeakPoint)
        .map(({ from, to, link }) => (
          <Circle
            key={`${link.fromKey} ${link.toKey}`}
            cx={(from.x + to.x) / 2}
            cy={(from.y + to.y) / 2}
            r={1.5 + 2.5 * nodeScale}
            fill={colors.background}
            stroke={tones.error.stroke}
            strokeWidth={1.2}
            strokeOpacity={opacity * Math.min(1, 3 * unemphasizedOpacity)}
          />
        ))}
      <EdgeSet
        edges={parentEdges.filter(({ link }) => !isWeakLink(link))}
        strokeWidth={0.3 + 0.9 * nodeScale}
        opacity={opacity}
        isNeutral
      />
      <EdgeSet
        edges={parentEdges.filter(({ link }) => isWeakLink(link))}
        strokeWidth={0.8 + nodeScale}
        opacity={opacity}
      />
      <EdgeSet
        edges={edges.filter(({ isEmphasized }) => isEmphasized)}
        strokeWidth={emphasizedWidth}
        opacity={opacity}
      />
      {highlight && (
        <EdgeSet
          edges={edges.filter(({ link }) => highlight.links.has(link))}
          strokeWidth={emphasizedWidth}
          opacity={1}
        />
      )}
    </G>
  );
}
