from apiflask import APIBlueprint

blueprint = APIBlueprint("purchases", __name__)
