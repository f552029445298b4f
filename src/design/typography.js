export const fonts = {
  bold: "Figtree-Bold",
  medium: "Figtree-Medium",
  regular: "Figtree-Regular",
  semibold: "Figtree-SemiBold",
};

const tabular = { fontVariant: ["tabular-nums"] };

export const typography = {
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 12,
    letterSpacing: 1.2,
    lineHeight: 17,
    textTransform: "uppercase",
  },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, ...tabular },
  hero: { fontFamily: fonts.bold, fontSize: 64, lineHeight: 66 },
  label: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  lesson: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 26 },
  section: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 23 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
};
