export { Byline } from "./Byline";
export { CommunityRules } from "./CommunityRules";
export { ParentQuote } from "./ParentQuote";
export { PostCard } from "./PostCard";
export { PostForm } from "./PostForm";
export { PostMenu } from "./PostMenu";
export { RestrictionCard } from "./RestrictionCard";
