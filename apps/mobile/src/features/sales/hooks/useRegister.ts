import { useStore } from 'zustand';
import { now } from '@/services/clock';
import { disk } from '@/services/disk';
import { newId } from '@/services/ids';
import { useSession, useUser } from '@/services/session';
import { till, useBranch } from '@/services/till';
import { nextReceiptNumber } from '../cart/receiptNumbers';
import { createRegister, type Register, type RegisterState } from '../cart/register';

const registers = new Map<string, Register>();

function registerOf(userId: string, branchId = ''): Register {
  const key = `cart:${userId}:${branchId}`;
  const nextNumber = () => nextReceiptNumber(disk, userId, useSession.getState().tillCode);
  const register = registers.get(key) ?? createRegister({ key, disk, till, nextNumber, newId, now });
  registers.set(key, register);
  return register;
}

export const useRegister = (): Register => registerOf(useUser().id, useBranch()?.id);

export const useCart = <T>(select: (state: RegisterState) => T): T => useStore(useRegister().store, select);
