from apiflask import APIBlueprint

blueprint = APIBlueprint("scores", __name__)
