import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, G, Line, Polygon, Polyline, Svg, Text as SvgText } from "react-native-svg";
import { useColors } from "../../context/ThemeContext";
import { fonts, space } from "../../src/design";
import { formatNumber } from "../../utils/format";
import { Text } from "../ui";

const AXIS_WIDTH = 16;
const GRID_SCORES = [1, 3, 5];
const HEIGHT = 76;
const MAX_SCORE = 5;
const MIN_SCORE = 1;
const PADDING = 6;

/** Plots `points`, each a `value` from 1 to 5 at a `position` from 0 to 1. */
export function ScoreLineChart({ label, points, tone }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const vertices = points.map(({ position, value }) => [
    AXIS_WIDTH + position * (width - AXIS_WIDTH - PADDING),
    scaleScore(value),
  ]);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.chart}>
      <Text variant="labelStrong">{label}</Text>
      <Svg height={HEIGHT} width="100%">
        {GRID_SCORES.map((score) => (
          <G key={score} transform={`translate(0 ${scaleScore(score)})`}>
            <SvgText fill={colors.faint} fontFamily={fonts.medium} fontSize={11} y={4}>
              {formatNumber(score)}
            </SvgText>
            <Line stroke={colors.hairline} x1={AXIS_WIDTH} x2="100%" />
          </G>
        ))}
        {width > 0 && vertices.length > 0 ? (
          <Series color={colors[tone]} vertices={vertices} />
        ) : null}
      </Svg>
    </View>
  );
}

function Series({ color, vertices }) {
  const [firstX] = vertices[0];
  const [lastX, lastY] = vertices.at(-1);
  const baselineY = scaleScore(MIN_SCORE);
  const areaVertices = [[firstX, baselineY], ...vertices, [lastX, baselineY]];
  return (
    <>
      <Polygon fill={color} fillOpacity={0.1} points={areaVertices.join(" ")} />
      <Polyline
        fill="none"
        points={vertices.join(" ")}
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={2}
      />
      <Circle cx={lastX} cy={lastY} fill={color} r={4} />
    </>
  );
}

function scaleScore(score) {
  return PADDING + ((MAX_SCORE - score) / (MAX_SCORE - MIN_SCORE)) * (HEIGHT - 2 * PADDING);
}

const styles = StyleSheet.create({ chart: { gap: space.xs } });
