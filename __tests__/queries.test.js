import { InfiniteQueryObserver } from "@tanstack/react-query";
import { accountStore } from "../state/accountStore";
import {
  getListItems,
  getListOptions,
  queryClient,
  refreshQueries,
  removeListItem,
} from "../state/queries";
import { callServer } from "../state/server";

jest.mock("../state/server");
jest.useFakeTimers();

const PATH = "/posts";

let observer;

function createPage(ids, next = null) {
  return { items: ids.map((id) => ({ id })), next };
}

function getCachedIds() {
  return getListItems(queryClient.getQueryData(getListOptions(PATH).queryKey))?.map(({ id }) => id);
}

async function loadFirstPage(page) {
  callServer.mockResolvedValueOnce(page);
  observer = new InfiniteQueryObserver(queryClient, getListOptions(PATH));
  observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
}

afterEach(() => {
  observer.destroy();
  queryClient.clear();
  callServer.mockReset();
});

test("a page request in flight does not restore a removed item", async () => {
  await loadFirstPage(createPage(["a", "b"], "cursor"));
  callServer.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 100, createPage(["c"]))),
  );
  observer.fetchNextPage();

  await removeListItem(PATH, "a");
  await jest.advanceTimersByTimeAsync(100);

  expect(getCachedIds()).toEqual(["b"]);
});

test("removing the last item fetches the items that arrived since", async () => {
  await loadFirstPage(createPage(["a"]));
  callServer.mockResolvedValueOnce(createPage(["b"]));

  await removeListItem(PATH, "a");
  await jest.advanceTimersByTimeAsync(0);

  expect(getCachedIds()).toEqual(["b"]);
});

test("a refresh requests only the first page", async () => {
  await loadFirstPage(createPage(["b"], "cursor"));
  callServer.mockResolvedValueOnce(createPage(["c"]));
  await observer.fetchNextPage();
  callServer.mockReset().mockResolvedValue(createPage(["a"], "cursor"));

  await refreshQueries(PATH);

  expect(callServer.mock.calls).toEqual([["GET", PATH]]);
  expect(getCachedIds()).toEqual(["a"]);
});

test("a change of account clears the cache", async () => {
  await accountStore.open("first");
  await loadFirstPage(createPage(["a"]));
  expect(getCachedIds()).toEqual(["a"]);

  await accountStore.open("second");

  expect(getCachedIds()).toBeUndefined();
});
