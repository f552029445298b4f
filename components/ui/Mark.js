import { Path, Svg } from "react-native-svg";
import { MARK_PATH } from "../../constants/mark";
import { useColors } from "../../context/ThemeContext";

export function Mark({ size }) {
  const colors = useColors();
  return (
    <Svg aria-hidden height={size} viewBox="0 0 72 72" width={size}>
      <Path
        d={MARK_PATH}
        fill="none"
        stroke={colors.sage}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={4}
      />
    </Svg>
  );
}
