import {REFUSALS as refusals} from '@fragrance-shop/rules';
import account from './account.json';
import admin from './admin.json';
import cart from './cart.json';
import catalogue from './catalogue.json';
import checkout from './checkout.json';
import common from './common.json';
import consultation from './consultation.json';
import create from './create.json';
import discovery from './discovery.json';
import favourites from './favourites.json';
import home from './home.json';
import mix from './mix.json';
import orders from './orders.json';
import product from './product.json';
import pyramid from './pyramid.json';
import reviews from './reviews.json';
import rewards from './rewards.json';
import scent from './scent.json';
import subscription from './subscription.json';

export const en = {
  account,
  admin,
  cart,
  catalogue,
  checkout,
  common,
  consultation,
  create,
  discovery,
  favourites,
  home,
  mix,
  orders,
  product,
  pyramid,
  refusals,
  reviews,
  rewards,
  scent,
  subscription,
};
