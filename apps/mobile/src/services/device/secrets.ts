import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const secrets = { getItemAsync, setItemAsync, deleteItemAsync };
