// Goods are Stock when bought and Sales when sold. With no verb to go by, what is served over a
// counter was sold, and what goes into it was bought.

export const SERVED = `
  coffee, tea, latte, cappuccino, espresso, americano, mocha, macchiato, cortado, flat white,
  long black, hot chocolate, chai, cold brew, smoothie, milkshake, shake, lassi, lemonade,
  bubble tea, cocktail, pint, cake, cupcake, cheesecake, brownie, flapjack, muffin, scone, cookie,
  croissant, pastry, doughnut, donut, tart, pie, pasty, sausage roll, quiche, bagel, waffle,
  pancake, crepe, churro, dessert, pudding, ice cream, gelato, sundae, lamington, sandwich, toastie,
  panini, baguette, wrap, sub, butty, toast, soup, salad, breakfast, brunch, lunch, dinner, meal,
  combo, platter, burger, cheeseburger, hot dog, pizza, kebab, shawarma, falafel, taco, burrito,
  nachos, fries, chips, fish and chips, wings, curry, biryani, thali, dosa, idli, samosa, pakora,
  vada pav, chaat, paratha, roti, naan, momo, tiffin, noodles, ramen, sushi, bento, dumpling,
  fried rice, jollof, jollof rice, suya, chapati, mandazi, puff puff, kota, bunny chow, bouquet,
  wreath, hamper, gift card, gift voucher, voucher, gift box, gift set, ticket, souvenir`;

export const INGREDIENTS = `
  milk, oat milk, cream, butter, cheese, cheddar, mozzarella, paneer, yoghurt, yogurt, curd, egg,
  dairy, ghee, margarine, flour, atta, maida, sugar, salt, pepper, yeast, baking powder, cocoa,
  vanilla, icing, syrup, honey, jam, oil, cooking oil, olive oil, palm oil, vinegar, sauce, ketchup,
  mayo, mayonnaise, mustard, spice, masala, herb, seasoning, rice, basmati, pasta, lentil, dal,
  bean, coffee bean, ground coffee, tea bag, teabag, tea leaves, tea powder, matcha, oat, cereal,
  grain, wheat, maize, maize meal, corn, garri, cassava, yam, plantain, nut, almond, peanut, cashew,
  seed, bread, loaf, loaves, bun, roll, sourdough, tortilla, pitta, dough, meat, beef, pork, lamb,
  mutton, goat, chicken, turkey, bacon, ham, sausage, mince, steak, fillet, fish, cod, salmon, tuna,
  prawn, shrimp, seafood, crab, lobster, mussel, oyster, haddock, tilapia, duck, salami, pepperoni,
  chorizo, brisket, patty, halloumi, feta, parmesan, brie, hummus, pesto, chutney, pickle,
  chickpea, quinoa, couscous, semolina, jaggery, cinnamon, turmeric, saffron, basil, mint,
  coriander, cilantro, parsley, fondant, sprinkles, raisin, peach, pear, plum, cherry, papaya,
  pumpkin, broccoli, cauliflower, courgette, zucchini, aubergine, eggplant, kale, celery, leek,
  pea, okra, tofu, fruit, veg, vegetable, veggie, produce, apple, banana, orange,
  lemon, lime, berry, strawberry, blueberry, raspberry, grape, mango, melon, watermelon, pineapple,
  coconut, avocado, tomato, potato, onion, garlic, ginger, chilli, chillies, carrot, lettuce,
  cabbage, spinach, cucumber, mushroom, olive, ice, grocery, provisions, fabric, yarn, wool,
  thread, leather, bead, clay, timber, lumber, wood, plywood, cement, sand, brick, steel, compost`;

export const MERCHANDISE = `
  food, drink, soft drink, cold drink, beverage, juice, soda, cola, coke, pop, bottled water,
  mineral water, sparkling water, bottle of water, beer, lager, ale, cider, wine, spirits, gin,
  vodka, whisky, keg, snack, crisps, biscuit, chocolate, sweets, candy, gum, cigarette, tobacco,
  vape, newspaper, magazine, book, greeting card, birthday card, christmas card, postcard, toy,
  game, puzzle, gift, candle, soap, perfume, fragrance, cosmetics, lipstick, lotion, skincare,
  shampoo, conditioner, serum, wig, flower, rose, tulip, plant, vase, mug, pottery, ceramics, art,
  artwork, print, frame, craft, clothes, clothing, garment, dress, shirt, t shirt, tee, blouse,
  skirt, jeans, trousers, pants, shorts, jacket, coat, jumper, sweater, hoodie, suit, saree, sari,
  kurta, kurti, scarf, scarves, hat, cap, sock, shoe, boot, trainers, sneakers, sandal, handbag,
  tote bag, purse, wallet, belt, jewellery, jewelry, necklace, bracelet, bangle, earring, ring,
  watch, sunglasses, accessory, phone case, phone cover, charger, earphones, cushion, blanket, rug,
  vinyl, antique, medicine, vitamin, pet food`;
