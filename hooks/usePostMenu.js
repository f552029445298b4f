import { useCallback, useState } from "react";
import { blockAuthor, deletePost, reportPost } from "../state/community";
import { useAction } from "./useAction";

const CLOSED = { post: null, step: null };

/** The props of a PostMenu, and `openMenu(post)`. `onRemove(post)` follows a deletion or a block. */
export function usePostMenu(onRemove) {
  const [{ post, step }, setMenu] = useState(CLOSED);

  // A slow response must not reopen the menu, or change one since opened for another post.
  function updateIfOpen(nextMenu) {
    setMenu((menu) => (menu.post?.id === post.id ? nextMenu : menu));
  }

  const report = useAction(async (reason) => {
    await reportPost(post.id, reason);
    updateIfOpen({ post, step: "reported" });
  });

  const remove = useAction(async () => {
    await (post.mine ? deletePost(post.id) : blockAuthor(post.id));
    updateIfOpen(CLOSED);
    onRemove?.(post);
  });

  function closeMenu() {
    report.clearError();
    remove.clearError();
    setMenu(CLOSED);
  }

  const openMenu = useCallback((selectedPost) => {
    setMenu({ post: selectedPost, step: selectedPost.mine ? "delete" : "options" });
  }, []);

  return {
    onClose: closeMenu,
    onStepChange: (nextStep) => setMenu({ post, step: nextStep }),
    openMenu,
    post,
    remove,
    report,
    step,
  };
}
