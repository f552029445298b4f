import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

const PURCHASE_KEY = "leeward-dev:purchase";
// Set to "cancelled" or "declined" to try those endings.
const ENDING_KEY = "leeward-dev:purchase-ending";

/** A store with two sample plans that charges nothing. */
export const sampleBilling = {
  getEntitlement: lastPurchase,

  async getPlans() {
    return [
      { currency: "USD", id: "annual", price: 49.99 },
      { currency: "USD", id: "weekly", price: 3.99 },
    ];
  },

  async purchase(planId, accountId) {
    const ending = await AsyncStorage.getItem(ENDING_KEY);
    if (ending === "cancelled") return null;
    if (ending === "declined") throw new Error("The payment was declined");
    const purchase = { accountId, receipt: `dev:${planId}:${randomUUID()}` };
    await AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
    return purchase;
  },

  restore: lastPurchase,
};

async function lastPurchase() {
  return JSON.parse(await AsyncStorage.getItem(PURCHASE_KEY));
}
