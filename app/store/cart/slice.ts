import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';

import { api } from '@/api';
import { THOUSANDTHS_PER_UNIT } from '@/utils/quantity';

import type { CatalogProduct } from '../catalog';
import { appendLine, createCart, findMergeableLine, getNextId, setMember } from './edits';
import type { Cart, CartLineEdit, CartMember } from './types';

export interface CartState {
  open: Cart;
  held: Cart[];
  /** The line of the open cart that a product was last added to. It is not persisted. */
  lastAddedLineId: number | null;
  /** The time, in epoch milliseconds, against which campaigns, cards and coupons are checked. */
  pricedAt: number;
}

type AdditionAction<Payload> = PayloadAction<Payload, string, { cartUuid: string }>;
type ProductAddition = { product: CatalogProduct; qtyThousandths: number };
type AmountAddition = { name: string; amountCents: number };

function prepareAddition<Payload>(payload: Payload): Omit<AdditionAction<Payload>, 'type'> {
  return { payload, meta: { cartUuid: generateUuid() } };
}

/** Replaces the open cart, which is held in exchange if it has lines. */
function openCart(state: CartState, cart: Cart, now: number): void {
  if (state.open.lines.length > 0) {
    state.held.push({ ...state.open, heldAt: now });
  }
  state.open = { ...cart, heldAt: null };
  state.lastAddedLineId = null;
}

const initialState: CartState = { open: createCart(1), held: [], lastAddedLineId: null, pricedAt: 0 };

const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    cartsClosed: () => initialState,
    cartsRestored(state, { payload: carts }: PayloadAction<Cart[]>) {
      state.open = carts.find(({ heldAt }) => heldAt === null) ?? createCart(getNextId(carts));
      state.held = carts.filter(({ heldAt }) => heldAt !== null);
    },
    pricingTimeChanged(state, { payload }: PayloadAction<number>) {
      state.pricedAt = payload;
    },
    productAdded: {
      prepare: prepareAddition<ProductAddition>,
      reducer(state, { payload, meta }: AdditionAction<ProductAddition>) {
        const { open } = state;
        const line = findMergeableLine(open, payload.product, payload.qtyThousandths);
        open.uuid ??= meta.cartUuid;
        state.lastAddedLineId = line?.id ?? getNextId(open.lines);
        if (line) {
          line.qtyThousandths += payload.qtyThousandths;
        } else {
          appendLine(open, { ...payload, name: payload.product.name, customPriceCents: null });
        }
      },
    },
    amountAdded: {
      prepare: prepareAddition<AmountAddition>,
      reducer({ open }, { payload: { name, amountCents }, meta }: AdditionAction<AmountAddition>) {
        open.uuid ??= meta.cartUuid;
        appendLine(open, { product: null, name, qtyThousandths: THOUSANDTHS_PER_UNIT, customPriceCents: amountCents });
      },
    },
    lineEdited({ open }, { payload }: PayloadAction<{ lineId: number; edit: CartLineEdit }>) {
      const line = open.lines.find(({ id }) => id === payload.lineId);
      if (line) {
        Object.assign(line, payload.edit);
        line.sentQtyThousandths = Math.min(line.sentQtyThousandths, line.qtyThousandths);
      }
    },
    lineRemoved({ open }, { payload: lineId }: PayloadAction<number>) {
      open.lines = open.lines.filter(({ id }) => id !== lineId);
      if (open.lines.length === 0) {
        open.manualReductionCents = 0;
      }
    },
    /** `cart` is the cart as it was printed; it may have been edited or held since. */
    kitchenTicketPrinted(state, { payload: cart }: PayloadAction<Cart>) {
      const lines = [state.open, ...state.held].find(({ id }) => id === cart.id)?.lines ?? [];
      for (const line of lines) {
        const printedLine = cart.lines.find(({ id, name }) => id === line.id && name === line.name);
        line.sentQtyThousandths = Math.min(printedLine?.qtyThousandths ?? 0, line.qtyThousandths);
      }
    },
    memberAttached({ open }, { payload }: PayloadAction<CartMember>) {
      setMember(open, payload);
    },
    memberDetached({ open }) {
      setMember(open, null);
    },
    cartEdited(
      { open },
      { payload }: PayloadAction<Partial<Omit<Cart, 'id' | 'uuid' | 'heldAt' | 'lines' | 'member'>>>
    ) {
      Object.assign(open, payload);
    },
    cartCleared(state) {
      state.open = createCart(getNextId([state.open, ...state.held]));
    },
    /** Removes the carts with these uuids, open or held, because a stored sale has them. */
    cartsSold(state, { payload: uuids }: PayloadAction<Cart['uuid'][]>) {
      const isSold = ({ uuid }: Cart): boolean => uuid !== null && uuids.includes(uuid);
      if (isSold(state.open)) {
        state.open = createCart(getNextId([state.open, ...state.held]));
      }
      if (state.held.some(isSold)) {
        state.held = state.held.filter((cart) => !isSold(cart));
      }
    },
    cartHeld(state, { payload: heldAt }: PayloadAction<number>) {
      state.held.push({ ...state.open, heldAt });
      state.open = createCart(getNextId(state.held));
    },
    cartResumed(state, { payload: { cartId, now } }: PayloadAction<{ cartId: number; now: number }>) {
      const cart = state.held.find(({ id }) => id === cartId);
      if (cart) {
        state.held = state.held.filter(({ id }) => id !== cartId);
        openCart(state, cart, now);
      }
    },
    /** Reopens a cart whose sale was refused or cancelled after it had been cleared. */
    cartReturned(state, { payload: { cart, now } }: PayloadAction<{ cart: Cart; now: number }>) {
      openCart(state, { ...cart, id: getNextId([state.open, ...state.held]) }, now);
    },
    heldCartDeleted(state, { payload: cartId }: PayloadAction<number>) {
      state.held = state.held.filter(({ id }) => id !== cartId);
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.getMember.matchFulfilled, ({ open }, { payload }) => {
      if (open.member?.id === payload.id) {
        setMember(open, payload);
      }
    });
  },
});

export const cartReducer = cartSlice.reducer;
export const {
  amountAdded,
  cartCleared,
  cartEdited,
  cartHeld,
  cartResumed,
  cartReturned,
  cartsClosed,
  cartsRestored,
  cartsSold,
  heldCartDeleted,
  kitchenTicketPrinted,
  lineEdited,
  lineRemoved,
  memberAttached,
  memberDetached,
  pricingTimeChanged,
  productAdded,
} = cartSlice.actions;
